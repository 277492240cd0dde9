import MapPin from "lucide-react-native/icons/map-pin";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useId, useRef, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import IconButton from "../../src/components/global/IconButton";
import { isInRegion, pinsToDraw, regionOf } from "../../src/utils/mapRegion";
import layout from "../../src/utils/styles/layout";
import { colors, sizes } from "../../src/utils/styles/theme";
import MapDrawing from "./MapDrawing";

// In Barcelona a degree of longitude is three quarters of a degree of latitude.
const SQUEEZE = 0.75;
const PIN = 36;
const TAP_SLOP = 5;

const cameraFor = (pins, { width, height }) => {
	const region = regionOf(pins);
	return {
		lat: region.latitude,
		lng: region.longitude,
		scale: Math.min(height / region.latitudeDelta, width / region.longitudeDelta / SQUEEZE),
	};
};

const MapView = ({ size, pins, selectedId, origin, still, onPinPress, onPress }) => {
	const id = useId();
	const drag = useRef(null);
	const [camera, setCamera] = useState(() => cameraFor(pins, size));
	const { scale } = camera;
	const region = {
		latitude: camera.lat,
		longitude: camera.lng,
		latitudeDelta: size.height / scale,
		longitudeDelta: size.width / scale / SQUEEZE,
	};

	const first = `${pins[0]?.lat},${pins[0]?.lng}`;
	const [framed, setFramed] = useState(first);
	if (framed !== first) {
		setFramed(first);
		if (!pins.some((pin) => isInRegion(pin, region))) setCamera(cameraFor(pins, size));
	}

	const project = ({ lat, lng }) => ({
		x: size.width / 2 + (lng - camera.lng) * scale * SQUEEZE,
		y: size.height / 2 - (lat - camera.lat) * scale,
	});
	const shifted = (from, x, y) => ({
		lat: from.lat - y / scale,
		lng: from.lng + x / scale / SQUEEZE,
	});
	const placed = (point, left, top) => ({
		left: project(point).x - left,
		top: project(point).y - top,
	});

	const gestures = {
		onStartShouldSetResponder: () => !still,
		onResponderGrant: ({ nativeEvent: { pageX, pageY } }) =>
			void (drag.current = { pageX, pageY, camera }),
		onResponderMove: ({ nativeEvent: { pageX, pageY } }) =>
			setCamera({
				scale,
				...shifted(drag.current.camera, drag.current.pageX - pageX, drag.current.pageY - pageY),
			}),
		onResponderRelease: ({ nativeEvent: { pageX, pageY, locationX, locationY } }) => {
			const isTap = Math.hypot(pageX - drag.current.pageX, pageY - drag.current.pageY) < TAP_SLOP;
			if (isTap)
				onPress?.(shifted(camera, locationX - size.width / 2, locationY - size.height / 2));
		},
	};

	return (
		<>
			<View
				testID="map"
				aria-hidden
				style={[StyleSheet.absoluteFill, !still && styles.draggable]}
				{...gestures}
			>
				<MapDrawing id={id} {...size} project={project} scale={scale} />
			</View>
			{origin && <View style={[styles.origin, layout.floating, placed(origin, 8, 8)]} />}
			{pinsToDraw(pins, region).map((pin) => (
				<Pressable
					key={pin.id}
					role={onPinPress ? "button" : "img"}
					aria-label={pin.name}
					disabled={!onPinPress}
					onPress={() => onPinPress(pin.id)}
					style={[
						styles.pin,
						!onPinPress && styles.inert,
						placed(pin, sizes.target / 2, sizes.target - 3),
					]}
				>
					<MapPin
						size={pin.id === selectedId ? sizes.target : PIN}
						strokeWidth={1.5}
						color={colors.card}
						fill={pin.id === selectedId ? colors.primary : colors.accent}
					/>
				</Pressable>
			))}
			{!still && (
				<View style={styles.zoom}>
					<IconButton
						icon={Plus}
						label="+"
						ground={colors.card}
						style={layout.floating}
						onPress={() => setCamera({ ...camera, scale: scale * 2 })}
					/>
					<IconButton
						icon={Minus}
						label="−"
						ground={colors.card}
						style={layout.floating}
						onPress={() => setCamera({ ...camera, scale: scale / 2 })}
					/>
				</View>
			)}
		</>
	);
};

/** A drawn map for the browser, with the props of PlaceMap. It fetches nothing. */
const BrowserMap = (props) => {
	const [size, setSize] = useState(null);
	return (
		<View
			style={StyleSheet.absoluteFill}
			onLayout={({
				nativeEvent: {
					layout: { width, height },
				},
			}) => width > 0 && setSize({ width, height })}
		>
			{size && <MapView size={size} {...props} />}
		</View>
	);
};

const styles = StyleSheet.create({
	draggable: { touchAction: "none", userSelect: "none", cursor: "grab" },
	pin: {
		position: "absolute",
		width: sizes.target,
		height: sizes.target,
		alignItems: "center",
		justifyContent: "flex-end",
	},
	inert: { pointerEvents: "none" },
	origin: {
		position: "absolute",
		width: 16,
		height: 16,
		borderRadius: 8,
		borderWidth: 3,
		borderColor: colors.card,
		backgroundColor: colors.primary,
	},
	zoom: { position: "absolute", top: 12, right: 12, gap: 8 },
});

export default BrowserMap;
