import { File } from 'expo-file-system';

// Android's picker may state the size of the original rather than of its copy.
export const fileSizeOf = (asset) => new File(asset.uri).size;
