function isLowSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xdc00 && codeUnit <= 0xdfff;
}

/** Returns `index`, or the next one if `index` is inside a surrogate pair. */
function findCharacterBoundary(text: string, index: number): number {
  return isLowSurrogate(text.charCodeAt(index)) ? index + 1 : index;
}

/** Collects text of any length in bounded memory, by keeping its start and its end. */
export class OutputBuffer {
  private head = '';
  private tail = '';
  private totalLength = 0;

  /** `maxLength` is in UTF-16 code units, and excludes the notice that replaces the middle. */
  constructor(private readonly maxLength: number) {}

  get isTruncated(): boolean {
    return this.totalLength > this.maxLength;
  }

  appendText(text: string): void {
    const freeHeadLength = Math.max(0, Math.floor(this.maxLength / 2) - this.head.length);
    const splitIndex = freeHeadLength > 0 ? findCharacterBoundary(text, freeHeadLength) : 0;
    this.head += text.slice(0, splitIndex);
    this.tail += text.slice(splitIndex);
    this.totalLength += text.length;
    // Trimming only at twice the kept length keeps many small appends linear.
    if (this.tail.length > this.maxLength) {
      this.trimTail();
    }
  }

  getText(): string {
    if (!this.isTruncated) {
      return this.head + this.tail;
    }
    this.trimTail();
    const omittedLength = this.totalLength - this.head.length - this.tail.length;
    const notice = `… ${omittedLength.toLocaleString('en-US')} characters left out …`;
    return `${this.head}\n${notice}\n${this.tail}`;
  }

  private trimTail(): void {
    const excessLength = Math.max(0, this.head.length + this.tail.length - this.maxLength);
    this.tail = this.tail.slice(findCharacterBoundary(this.tail, excessLength));
  }
}
