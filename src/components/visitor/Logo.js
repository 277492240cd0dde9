import { Image } from "expo-image";
import logo from "../../../assets/splash.png";

const Logo = ({ size }) => (
	<Image source={logo} accessibilityLabel="" style={{ width: size, height: size }} />
);

export default Logo;
