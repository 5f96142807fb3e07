import { Platform } from 'react-native';

const randomBelow = (limit) => crypto.getRandomValues(new Uint8Array(1))[0] % limit;

// Browsers keep randomUUID for HTTPS and localhost, but a pharmacy may open its server by its address on the network.
if (Platform.OS === 'web') {
  crypto.randomUUID ??= () =>
    'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (digit) =>
      (digit === 'x' ? randomBelow(16) : 8 + randomBelow(4)).toString(16),
    );
}
