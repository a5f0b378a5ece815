import { Ber, BerReader } from 'asn1';
import { Buffer } from 'buffer';
import { AppError } from '../../../utils/errors/AppError';

const PBES2_OID = '1.2.840.113549.1.5.13';
const PBKDF2_OID = '1.2.840.113549.1.5.12';
const SCRYPT_OID = '1.3.6.1.4.1.11591.4.11';
const PKCS12_3DES_OID = '1.2.840.113549.1.12.1.3';
/**
 * Iterations, or scrypt's N × r × p. OpenSSL derives the key on the JavaScript thread, and takes
 * about a second for this much. Its default is 2,048 iterations.
 */
const MAX_PKCS8_DERIVATION_COST = 2_000_000;

/** Throws `keyTruncated` unless `der` holds all of its outermost SEQUENCE. */
export function assertDerComplete(der: Uint8Array): void {
  const reader = new BerReader(Buffer.from(der));
  const startsWithSequence = reader.peek() === (Ber.Sequence | Ber.Constructor);
  if (
    !startsWithSequence ||
    readOrReject(() => reader.readSequence()) === null ||
    reader.remain < reader.length
  ) {
    throw new AppError('keyTruncated', `${der.length} bytes are not a complete DER SEQUENCE`);
  }
}

/** Checks the key derivation of an EncryptedPrivateKeyInfo (RFC 5958) before OpenSSL runs it. */
export function assertPkcs8EncryptionSupported(der: Uint8Array): void {
  const cost = readOrReject(() => readDerivationCost(new BerReader(Buffer.from(der))));
  if (cost === null) {
    throw new AppError('keyFormatUnsupported', 'PKCS#8 encryption scheme is unsupported');
  }
  if (cost > MAX_PKCS8_DERIVATION_COST) {
    throw new AppError(
      'keyDerivationTooCostly',
      `PKCS#8 derivation cost ${cost} exceeds ${MAX_PKCS8_DERIVATION_COST}`,
    );
  }
}

/** Returns null for a scheme that needs OpenSSL's legacy provider. */
function readDerivationCost(reader: BerReader): number | null {
  reader.readSequence();
  const schemeOid = enterAlgorithmParameters(reader);
  const derivationOid = schemeOid === PBES2_OID ? enterAlgorithmParameters(reader) : schemeOid;
  reader.readString(Ber.OctetString, true); // The salt.
  switch (derivationOid) {
    case PBKDF2_OID:
    case PKCS12_3DES_OID:
      return readInteger(reader);
    case SCRYPT_OID:
      return readInteger(reader) * readInteger(reader) * readInteger(reader);
    default:
      return null;
  }
}

/** `BerReader.readInt` would wrap at 32 bits. */
function readInteger(reader: BerReader): number {
  return parseInt(reader.readString(Ber.Integer, true)?.toString('hex') ?? '0', 16);
}

/** Returns the OID of an AlgorithmIdentifier, and leaves `reader` at its first parameter. */
function enterAlgorithmParameters(reader: BerReader): string | null {
  reader.readSequence();
  const oid = reader.readOID();
  reader.readSequence();
  return oid;
}

function readOrReject<Result>(readValue: () => Result): Result {
  try {
    return readValue();
  } catch (cause) {
    throw new AppError('keyCorrupted', 'key is not valid DER', { cause });
  }
}
