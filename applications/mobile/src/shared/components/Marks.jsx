import { markedParts } from '@drug-directory/core/search';
import { useColors } from '@shared/theme';
import { createContext, use } from 'react';
import { TextSpan } from './elements';

/** The query to mark in each `<Text marked>` below. As a context, a new letter redraws the marks and not their rows. */
export const MarkedQuery = createContext('');

// Only the ground changes: another font would break the joins between Arabic letters.
export function Marks({ name }) {
  const backgroundColor = useColors().mark;
  return markedParts(name, use(MarkedQuery)).map(({ text, marked }, at) =>
    marked ? (
      <TextSpan key={at} testID="marked" style={{ backgroundColor }}>
        {text}
      </TextSpan>
    ) : (
      text
    ),
  );
}
