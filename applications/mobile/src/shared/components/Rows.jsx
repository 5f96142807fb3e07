import { router } from 'expo-router';
import { Fragment } from 'react';
import { Card, Divider, ListRow } from './Card';

/** A card of ListRows. A row with `href` opens that screen, and a falsy one is left out. */
export function Rows({ rows }) {
  const shown = rows.filter(Boolean);
  if (shown.length === 0) return null;
  return (
    <Card flush>
      {shown.map(({ href, ...row }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <ListRow onPress={href && (() => router.navigate(href))} {...row} />
        </Fragment>
      ))}
    </Card>
  );
}
