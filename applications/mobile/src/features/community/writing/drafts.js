import AsyncStorage from '@react-native-async-storage/async-storage';

const prefixOf = (userId) => `draft/${userId}/`;

/** One account's unsent form. Its pictures rest apart, so that typing does not write them again. */
export function draftOf(userId, name) {
  const keys = { fields: `${prefixOf(userId)}${name}`, pictures: `${prefixOf(userId)}${name}/pictures` };
  const read = async (part) => JSON.parse(await AsyncStorage.getItem(keys[part]));
  return {
    key: keys.fields,
    save: (part, value) => AsyncStorage.setItem(keys[part], JSON.stringify(value)),
    remove: () => AsyncStorage.multiRemove(Object.values(keys)),
    async load() {
      const fields = await read('fields');
      return fields && { ...fields, pictures: (await read('pictures')) ?? {} };
    },
  };
}

export async function forgetDrafts(userId) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefixOf(userId))));
}
