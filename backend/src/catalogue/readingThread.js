// What each of readingThreads.js's threads runs. Its first message is the statements, and the others are batches.
import { parentPort } from 'node:worker_threads';
import { createSubstanceReader, READ_FIELDS, readProduct } from '@drug-directory/core/derivation';

// Products share their substances, so each is sent once and from then on goes by its number.
const numbers = new Map();

function readBatch(columns, readSubstance) {
  const [newSubstances, substanceNumbers, compositions] = [[], [], []];
  function numberOf(substance) {
    if (!numbers.has(substance)) {
      numbers.set(substance, numbers.size);
      newSubstances.push(substance);
    }
    return numbers.get(substance);
  }
  for (let at = 0; at < columns[0].length; at++) {
    const written = {};
    READ_FIELDS.forEach((field, column) => (written[field] = columns[column][at]));
    const { substances, composition } = readProduct(written, readSubstance);
    substanceNumbers.push(substances.map(numberOf));
    compositions.push(JSON.stringify(composition));
  }
  // JSON is parsed faster than a message's many small objects are cloned.
  return { links: JSON.stringify({ newSubstances, substanceNumbers }), compositions };
}

parentPort.once('message', (statements) => {
  const readSubstance = createSubstanceReader(statements);
  parentPort.on('message', (columns) => parentPort.postMessage(readBatch(columns, readSubstance)));
});
