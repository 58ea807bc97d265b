/** Runs an optional side effect, such as a sound, whose failure must not disturb the caller. */
export async function ignoreFailure(runEffect: () => Promise<void>): Promise<void> {
  try {
    await runEffect();
  } catch {
    // The effect is optional, and the user can do nothing about its failure.
  }
}
