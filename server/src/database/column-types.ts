/** Written as a number, and read back by pg as a string. */
export type BigintColumn = number | string;
