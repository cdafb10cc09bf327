// Reads one recorded match a line, as JSON on standard input, and prints the result of each.
import { createInterface } from 'node:readline';
import { getEngine } from '../src/index.js';

for await (const line of createInterface({ input: process.stdin })) {
  if (line.trim() === '') continue;
  const input = JSON.parse(line);
  const { replayMatch } = await import(`./replay/${getEngine(input.sport).key}.js`);
  process.stdout.write(`${JSON.stringify(replayMatch(input))}\n`);
}
