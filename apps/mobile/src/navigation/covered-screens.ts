// On a phone, a covered screen keeps its layout.
export {};
