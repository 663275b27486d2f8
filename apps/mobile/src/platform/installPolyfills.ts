// Hermes lacks `crypto.getRandomValues`, which uuid uses, and `TextDecoder`, which jschardet uses.
import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding.js';
import 'react-native-get-random-values';

Object.assign(globalThis, { TextDecoder, TextEncoder });
