import { uuid } from 'expo-modules-core';

/** Browsers have `crypto.randomUUID` only over HTTPS, and a phone on the local network uses plain HTTP. */
export function newId(): string {
  return uuid.v5(crypto.getRandomValues(new Uint32Array(4)).join(), uuid.namespace.oid);
}
