import { splitIngredients } from '@drug-directory/core/derivation';
import { quoted } from '../../cells/cell.js';
import { splitScripts } from '../../cells/scripts.js';

/** A cell may give a name in both languages. The English one decides which substance it is. */
export function oneName(cell) {
  const { en, ar } = splitScripts(cell);
  return en ?? ar;
}

/** Why a text cannot stand for one substance, or null. */
export function nameProblem(name, read) {
  if (!name) return 'It lacks a scientific name.';
  if (read(name).key === '') return `${quoted(name)} names no substance.`;
  // A comma is part of a name here, as in "Thyroid, porcine".
  if (splitIngredients(name.replace(/[,،]/g, ' ')).length > 1)
    return `${quoted(name)} names several substances. Give each its own row.`;
  return null;
}

/** The items of a list cell. */
export const itemsOf = (cell, separator = /[;؛\n]/) =>
  (cell ?? '')
    .split(separator)
    .map((item) => item.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
