/** Runs a command-line program, and exits with its result or with the message of its error. */
export function runMain(main: () => Promise<number | void>): void {
  main().then(
    (exitCode) => process.exit(exitCode ?? 0),
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
