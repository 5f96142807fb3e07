/** A fault in what the operator gave. The command line prints its message alone, without a stack. */
export class InputError extends Error {}
