import { getOptionValues } from './arguments';
import { FINDINGS } from './findings';
import { splitList } from './lists';
import { getBaseName } from './paths';
import type { FileWrite, Finding, Invocation } from './types';

const DOWNLOADERS = splitList('curl wget fetch http https aria2c lynx nc socat tftp');
const DECODERS = splitList('base64 base32 xxd openssl gunzip zcat uudecode rev');

/** Remembers what the earlier commands of a script downloaded or decoded. */
export class DownloadTracker {
  private hasDownload = false;
  private hasDecodedText = false;
  private readonly fileNames = new Set<string>();

  recordInvocation(invocation: Invocation, writes: FileWrite[]): void {
    this.hasDecodedText ||= DECODERS.includes(invocation.program);
    if (!DOWNLOADERS.includes(invocation.program)) {
      return;
    }
    this.hasDownload = true;
    const paths = [
      ...invocation.operands.map(url => url.split('?')[0]),
      ...getOptionValues(invocation, '-o -O --output --output-document'),
      ...writes.map(write => write.path),
    ];
    paths.forEach(path => this.fileNames.add(getBaseName(path)));
  }

  isDownloadedFile(path: string): boolean {
    return this.fileNames.has(getBaseName(path));
  }

  /** Classifies code that comes from an earlier command. Returns `fallback` if none obtained any. */
  classifyComputedCode(fallback: Finding): Finding {
    if (this.hasDownload) {
      return FINDINGS.downloadedCode;
    }
    return this.hasDecodedText ? FINDINGS.generatedCode : fallback;
  }
}
