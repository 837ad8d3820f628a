import { SIZE_NAMES, type SizeName } from '../../support/layout/screenSizes';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const DEFAULT_VARIANTS = [
  'narrow.light',
  'phone.light',
  'phone.dark',
  'upright-tablet.light',
  'tablet.dark',
  'landscape.dark',
];
const VARIANT_PATTERN = new RegExp(
  `^(${SIZE_NAMES.join('|')}|all)(\\.(light|dark))?$`,
);

const namePattern = new RegExp(process.env.SCREEN_NAMES ?? '');
/** `SIZE` is measured, and `SIZE.SCHEME` is also saved. The size `all` stands for every size. */
const variants = process.env.SCREEN_VARIANTS?.split(',') ?? [
  'all',
  ...DEFAULT_VARIANTS,
];

const invalidVariant = variants.find(variant => !VARIANT_PATTERN.test(variant));
if (invalidVariant !== undefined) {
  throw new Error(
    `SCREEN_VARIANTS has "${invalidVariant}", which does not match ${VARIANT_PATTERN}`,
  );
}

/** Those of `sizeNames` at which this run measures the capture `name`. */
export function selectSizes(name: string, sizeNames = SIZE_NAMES) {
  const selectedSizes = variants.map(variant => variant.split('.')[0]);
  return sizeNames.filter(
    sizeName =>
      namePattern.test(name) &&
      (selectedSizes.includes(sizeName) || selectedSizes.includes('all')),
  );
}

/** The colour schemes in which this run saves a screenshot at the size `sizeName`. */
export function selectColorSchemes(sizeName: SizeName) {
  return COLOR_SCHEMES.filter(
    scheme =>
      variants.includes(`${sizeName}.${scheme}`) ||
      variants.includes(`all.${scheme}`),
  );
}
