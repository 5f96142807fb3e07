import { View } from '@shared/components';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

const SPAN = { latitudeDelta: 0.01, longitudeDelta: 0.01 };

export function PlaceMap(point) {
  // Without a Google key, the map crashes the app on Android.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasGoogleMapsKey) return null;
  return (
    <View pointerEvents="none" className="h-48 overflow-hidden rounded-xl">
      <MapView liteMode region={{ ...point, ...SPAN }} style={{ flex: 1 }}>
        <Marker coordinate={point} />
      </MapView>
    </View>
  );
}
