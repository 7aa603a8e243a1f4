import { ScriptError } from '../tooling/processes';

/** A reason to refuse a book. */
export class ConversionError extends ScriptError {}
