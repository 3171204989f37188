// Imports have no routes or timed work of their own: the entrances call them.
export default {};
