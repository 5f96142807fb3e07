import { mdiDotsVertical } from '@mdi/js';
import { useState } from 'react';
import { IconButton } from './Button';
import { ListRow } from './Card';
import { View } from './elements';
import { Sheet } from './Sheet';

/** Three dots that open a sheet of `actions`, each a ListRow's props. A falsy one is left out. */
export function ActionMenu({ title, actions, ...button }) {
  const [open, setOpen] = useState(false);
  const row = ({ onPress, ...action }) => (
    <ListRow
      key={action.title}
      {...action}
      end={null}
      onPress={() => {
        setOpen(false);
        onPress();
      }}
    />
  );
  return (
    <>
      <IconButton icon={mdiDotsVertical} onPress={() => setOpen(true)} {...button} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <View className="pb-3">{actions.filter(Boolean).map(row)}</View>
        </Sheet>
      )}
    </>
  );
}
