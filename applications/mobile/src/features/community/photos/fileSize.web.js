export const fileSizeOf = (asset) => asset.file.size;
