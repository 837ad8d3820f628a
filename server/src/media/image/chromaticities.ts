export type Vector = [number, number, number];
/** By rows. */
type Matrix = [Vector, Vector, Vector];

/** CIE x and y of red, green, blue and white, in that order. */
export type Chromaticities = readonly number[];

const D65_WHITE = [0.3127, 0.329];
const ACES_WHITE = [0.32168, 0.33767];

/** By the gamut's name in an OpenEXR `colorInteropID`, such as `lin_ap1_scene`. */
export const GAMUTS = {
  rec709: [0.64, 0.33, 0.3, 0.6, 0.15, 0.06, ...D65_WHITE],
  rec2020: [0.708, 0.292, 0.17, 0.797, 0.131, 0.046, ...D65_WHITE],
  p3d65: [0.68, 0.32, 0.265, 0.69, 0.15, 0.06, ...D65_WHITE],
  adobergb: [0.64, 0.33, 0.21, 0.71, 0.15, 0.06, ...D65_WHITE],
  ap0: [0.7347, 0.2653, 0, 1, 0.0001, -0.077, ...ACES_WHITE],
  ap1: [0.713, 0.293, 0.165, 0.83, 0.128, 0.044, ...ACES_WHITE],
} satisfies Record<string, Chromaticities>;

// From XYZ to the cone responses in which white points are adapted.
const BRADFORD_MATRIX: Matrix = [
  [0.8951, 0.2664, -0.1614],
  [-0.7502, 1.7135, 0.0367],
  [0.0389, -0.0685, 1.0296],
];

function mapAxes<Value>(
  getValue: (axis: 0 | 1 | 2) => Value,
): [Value, Value, Value] {
  return [getValue(0), getValue(1), getValue(2)];
}

function computeDotProduct(left: Vector, right: Vector): number {
  return left[0] * right[0] + left[1] * right[1] + left[2] * right[2];
}

function computeCrossProduct(left: Vector, right: Vector): Vector {
  return [
    left[1] * right[2] - left[2] * right[1],
    left[2] * right[0] - left[0] * right[2],
    left[0] * right[1] - left[1] * right[0],
  ];
}

export function transformVector(matrix: Matrix, vector: Vector): Vector {
  return mapAxes(row => computeDotProduct(matrix[row], vector));
}

function transposeMatrix(matrix: Matrix): Matrix {
  return mapAxes(row => mapAxes(column => matrix[column][row]));
}

function multiplyMatrices(left: Matrix, right: Matrix): Matrix {
  return mapAxes(row => transformVector(transposeMatrix(right), left[row]));
}

function invertMatrix([first, second, third]: Matrix): Matrix {
  const cofactors: Matrix = [
    computeCrossProduct(second, third),
    computeCrossProduct(third, first),
    computeCrossProduct(first, second),
  ];
  const determinant = computeDotProduct(first, cofactors[0]);
  return mapAxes(row =>
    mapAxes(column => cofactors[column][row] / determinant),
  );
}

/** From linear RGB to cone responses, scaled so that white is 1, 1, 1 on both sides. */
function buildConeMatrix(chromaticities: Chromaticities): Matrix {
  const getResponse = (index: number): Vector => {
    const [x = 0, y = 0] = chromaticities.slice(2 * index);
    return transformVector(BRADFORD_MATRIX, [x, y, 1 - x - y]);
  };
  const primaries = transposeMatrix(mapAxes(getResponse));
  const white = getResponse(3);
  const weights = transformVector(invertMatrix(primaries), white);
  return mapAxes(row =>
    mapAxes(column => (primaries[row][column] * weights[column]) / white[row]),
  );
}

/** From linear RGB with `chromaticities` to linear sRGB. White stays white. */
export function buildSrgbMatrix(chromaticities: Chromaticities): Matrix {
  return multiplyMatrices(
    invertMatrix(buildConeMatrix(GAMUTS.rec709)),
    buildConeMatrix(chromaticities),
  );
}
