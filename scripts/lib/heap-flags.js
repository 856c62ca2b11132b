/**
 * For the server's Node. On a large machine V8 otherwise keeps 128 MB for new objects, and lets the
 * rest reach several times what is in use, which is mostly the search index and never goes.
 */
export const HEAP_FLAGS = [
  '--max-semi-space-size=16',
  '--heap-growing-percent=25',
];
