// A phone holds its fonts and starts its code at once, so it has nothing to fetch ahead.
export {};
