/** react-native-maps has no web build, so the coordinates and their link stand alone. */
export const PlaceMap = () => null;
