import assert from 'node:assert/strict';
import { test } from 'node:test';
import { descriptionIn } from './index.js';

test('a description is split only where it holds the two languages', () => {
  const both = (description) => ['en', 'ar'].map((language) => descriptionIn({ description }, language));
  assert.deepEqual(both('Bleeding. | نزيف INR.'), ['Bleeding.', 'نزيف INR.']);
  assert.deepEqual(both('نزيف | Bleeding'), ['Bleeding', 'نزيف']);
  for (const whole of ['Bleeding.', 'نزيف', 'Bleeding | Check the INR', 'a | b | نزيف', null]) {
    assert.deepEqual(both(whole), [whole, whole]);
  }
});
