/** A fault that makes a whole file unusable. */
export class ImportFileError extends Error {
  /**
   * @param {'tooLarge' | 'tooManyRows' | 'tooManyColumns' | 'unsupported' | 'unbalancedQuote' | 'empty'} code
   * @param {string} message
   * @param {{rowNumber?: number, cause?: Error}} [details]
   */
  constructor(code, message, { rowNumber, cause } = {}) {
    super(message, { cause });
    this.name = 'ImportFileError';
    this.code = code;
    this.rowNumber = rowNumber;
  }
}
