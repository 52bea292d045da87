import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { PillChip } from '@/components/controls/PillChip';
import { PALETTES } from '@/components/theme/palette';
import { useScheme } from '@/components/theme/useScheme';
import { METRES_A_DEGREE, metresBetween, type Position } from '@/domain/garages/geo';
import { useFormat } from '@/store/selectors';

import { garageName } from '../garageText';
import { type GarageMapProps, reachAround } from './mapContract';

function regionOf(latitude: number, longitude: number, reach: number) {
  const latitudeDelta = Math.min(80, (2 * reach) / METRES_A_DEGREE);
  return { latitude, longitude, latitudeDelta, longitudeDelta: latitudeDelta / Math.cos((latitude * Math.PI) / 180) };
}

export function StreetMap({ centre, garages, starredIds, device, onPick, onSearchArea }: GarageMapProps) {
  const format = useFormat();
  const scheme = useScheme();
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);
  const [viewed, setViewed] = useState<Position | null>(null);
  const { lat, lng } = centre;
  const reach = reachAround(centre, garages);

  useEffect(() => {
    if (isReady) map.current?.animateToRegion(regionOf(lat, lng, reach), 1);
  }, [isReady, lat, lng, reach]);

  return (
    <View className="flex-1">
      <MapView
        ref={map}
        accessibilityLabel={format.t('garages.map')}
        style={StyleSheet.absoluteFill}
        initialRegion={regionOf(lat, lng, reach)}
        userInterfaceStyle={scheme}
        showsUserLocation={!!device}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={({ latitude, longitude }) => setViewed({ lat: latitude, lng: longitude })}
      >
        {garages.map((garage) => (
          <Marker
            // Android doesn't repaint a pin whose colour changes.
            key={`${garage.id} ${starredIds.has(garage.id)}`}
            accessibilityLabel={garageName(format, garage)}
            coordinate={{ latitude: garage.lat, longitude: garage.lng }}
            pinColor={starredIds.has(garage.id) ? PALETTES.dark.due : PALETTES.light.accent}
            onPress={() => onPick(garage)}
          />
        ))}
      </MapView>
      {viewed && metresBetween(viewed, centre) > reach / 2 && (
        <View pointerEvents="box-none" className="absolute inset-x-4 top-2 items-center">
          <PillChip highlighted label={format.t('garages.searchArea')} onPress={() => onSearchArea(viewed)} />
        </View>
      )}
    </View>
  );
}
