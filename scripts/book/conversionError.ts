/** A reason to refuse a book. `book:build` prints the message without a stack trace. */
export class ConversionError extends Error {}
