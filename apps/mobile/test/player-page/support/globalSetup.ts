/** Rebuilds the page script, so that the tests never run a stale one. */
export async function setup() {
  await import('../../../scripts/buildPageScript.mjs');
}
