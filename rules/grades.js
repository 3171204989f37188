export const GRADES = ['A', 'B', 'C', 'NR'];
