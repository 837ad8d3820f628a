interface Palette {
  zenith: string;
  horizon: string;
  sun: string;
  farRidge: string;
  nearRidge: string;
  hasStars: boolean;
}

function definePalette(colors: string, hasStars = false): Palette {
  const [zenith = '', horizon = '', sun = '', farRidge = '', nearRidge = ''] =
    colors.split(' ');
  return { zenith, horizon, sun, farRidge, nearRidge, hasStars };
}

export const PALETTES = {
  sunrise: definePalette('#1d2b53 #f08a5d #ffd89b #b06a58 #2a1e3c'),
  lagoon: definePalette('#0f3f55 #7fd1d0 #f6f1d8 #56a0a8 #08222f'),
  dusk: definePalette('#3a1a52 #e8607e #ffc49b #a8446a #1f0f2a'),
  glacier: definePalette('#3b6484 #d5e6ee #ffffff #a3b9c4 #1c3642'),
  gold: definePalette('#5a3016 #f0a838 #fff0c2 #b07a2a #2c180c'),
  moss: definePalette('#16382f #9cc590 #f3f5cf #6d9a6e #0b2019'),
  midnight: definePalette('#0a0e2e #4a56a8 #e8ecff #38438a #080a20', true),
  desert: definePalette('#2f6f9a #fbd3a0 #fff7e0 #e09a62 #6a2f22'),
  ember: definePalette('#2a0d18 #f2552c #ffd27a #a8382a #1c0910'),
  lilac: definePalette('#4a4a92 #f4c0cf #fff4e6 #b08fbe #2c2550'),
  aurora: definePalette('#06142a #2fb596 #e6fff4 #1f7a74 #04121c', true),
  mist: definePalette('#6b7f8c #efe3d0 #fffaf0 #b9b5aa #35424a'),
};

export type PaletteName = keyof typeof PALETTES;

export const PALETTE_NAMES = Object.keys(PALETTES) as PaletteName[];
