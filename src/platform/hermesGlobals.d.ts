// Hermes implements TextEncoder, but React Native's typings do not declare it.
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
