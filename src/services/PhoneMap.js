import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from "react-native-maps";
import { isInRegion, pinsToDraw, regionOf } from "../utils/mapRegion";
import { colors } from "../utils/styles/theme";

// Other restaurants would compete with the guide's own.
const WITHOUT_BUSINESSES = [{ featureType: "poi.business", stylers: [{ visibility: "off" }] }];

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** Google's map, with the props of PlaceMap. */
const PhoneMap = ({ pins, selectedId, origin, still, onPinPress, onPress }) => {
	const map = useRef(null);
	const [region, setRegion] = useState(() => regionOf(pins));

	const keepPinsInView = useEffectEvent(() => {
		if (!pins.some((pin) => isInRegion(pin, region))) map.current?.animateToRegion(regionOf(pins));
	});
	const first = `${pins[0]?.lat},${pins[0]?.lng}`;
	useEffect(() => keepPinsInView(), [first]);

	const pressMap = ({ nativeEvent: { action, coordinate } }) => {
		if (action !== "marker-press")
			onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
	};

	return (
		<MapView
			ref={map}
			provider={PROVIDER_GOOGLE}
			style={[StyleSheet.absoluteFill, still && styles.still]}
			initialRegion={region}
			customMapStyle={WITHOUT_BUSINESSES}
			liteMode={still}
			userInterfaceStyle="light"
			toolbarEnabled={false}
			moveOnMarkerPress={false}
			onRegionChangeComplete={(next) => setRegion(next)}
			onPress={pressMap}
		>
			{origin && (
				<Circle
					center={coordinateOf(origin)}
					radius={40}
					fillColor={colors.primary}
					strokeColor={colors.card}
					strokeWidth={2}
				/>
			)}
			{pinsToDraw(pins, region).map((pin) => (
				<Marker
					// Android reads a marker's colour only once.
					key={`${pin.id}:${pin.id === selectedId}`}
					coordinate={coordinateOf(pin)}
					pinColor={pin.id === selectedId ? colors.primary : colors.accent}
					accessibilityLabel={pin.name}
					onPress={() => onPinPress?.(pin.id)}
				/>
			))}
		</MapView>
	);
};

const styles = StyleSheet.create({
	still: { pointerEvents: "none" },
});

export default PhoneMap;
