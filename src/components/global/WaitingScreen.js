import Loadable from "./Loadable";
import Screen from "./Screen";
import ScreenHeader from "./ScreenHeader";

/** Stands in for a screen whose `source` has no data: loading, failed or not found. */
const WaitingScreen = ({ source, missing, skeleton, footer, children, ...header }) => (
	<Screen header={<ScreenHeader {...header} />} footer={footer}>
		{children}
		<Loadable source={source} missing={missing} skeleton={skeleton} />
	</Screen>
);

export default WaitingScreen;
