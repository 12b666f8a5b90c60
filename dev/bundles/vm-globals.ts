// What a script in the bare VM can use besides the language and setTimeout.
declare const print: (line: string) => void;
declare const getCpuTime: (() => number) | undefined;

/** In milliseconds. Node's is CPU time, which other processes barely affect; Hermes has only the wall clock. */
export const readClock = typeof getCpuTime === 'function' ? getCpuTime : Date.now;

export function printResult(result: unknown): void {
  print(JSON.stringify(result));
}
