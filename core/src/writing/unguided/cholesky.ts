/** A lower triangular matrix: row `i` has `i + 1` entries. */
type TriangularMatrix = readonly (readonly number[])[];

/** Sums the products of the entries that both vectors have. */
export function getDotProduct(a: readonly number[], b: readonly number[]): number {
  const length = Math.min(a.length, b.length);
  let sum = 0;
  for (let i = 0; i < length; i++) sum += a[i]! * b[i]!;
  return sum;
}

/** Solves `matrix · x = values` for the first `values.length` unknowns. */
export function solveTriangular(matrix: TriangularMatrix, values: readonly number[]): number[] {
  const solution: number[] = [];
  for (let i = 0; i < values.length; i++) {
    const row = matrix[i]!;
    solution.push((values[i]! - getDotProduct(row, solution)) / row[i]!);
  }
  return solution;
}

/** Returns the Cholesky factor of the covariance matrix of `variables`. */
export function factorCovariance<Variable>(
  variables: readonly Variable[],
  getCovariance: (a: Variable, b: Variable) => number,
): TriangularMatrix {
  const factor: number[][] = [];
  for (const variable of variables) {
    const covariances = factor.map((_, i) => getCovariance(variable, variables[i]!));
    const row = solveTriangular(factor, covariances);
    row.push(Math.sqrt(getCovariance(variable, variable) - getDotProduct(row, row)));
    factor.push(row);
  }
  return factor;
}
