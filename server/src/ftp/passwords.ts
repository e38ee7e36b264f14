import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import { SourceError } from "@/ftp/sourceError";

const ALGORITHM = "aes-256-gcm";
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** Returns the base64 of the IV, the ciphertext and the authentication tag. */
export function encryptPassword(password: string, hexKey: string): string {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, Buffer.from(hexKey, "hex"), iv);
  const ciphertext = Buffer.concat([cipher.update(password, "utf8"), cipher.final()]);
  return Buffer.concat([iv, ciphertext, cipher.getAuthTag()]).toString("base64");
}

export function decryptPassword(passwordRef: string, hexKey: string): string {
  const bytes = Buffer.from(passwordRef, "base64");
  const iv = bytes.subarray(0, IV_LENGTH);
  const decipher = createDecipheriv(ALGORITHM, Buffer.from(hexKey, "hex"), iv);
  decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
  try {
    const ciphertext = bytes.subarray(IV_LENGTH, -TAG_LENGTH);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString("utf8");
  } catch {
    throw new SourceError("undecryptable_password");
  }
}
