/** Reports a failure of `main` as one line and exit code 1. */
export function runScript(main: () => Promise<unknown>): void {
  main().catch(error => {
    console.error(String(error));
    process.exit(1);
  });
}
