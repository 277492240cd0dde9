import CircleAlert from "lucide-react-native/icons/circle-alert";
import { Component } from "react";
import { Translation } from "react-i18next";
import { AppContext } from "../../context/AppContext";
import EmptyState from "./EmptyState";

/** Catches a screen that fails to render. A damaged saved copy may be why, so viewed pages go. */
export default class CrashBoundary extends Component {
	static contextType = AppContext;

	state = { failed: false };

	static getDerivedStateFromError() {
		return { failed: true };
	}

	restart = async () => {
		await this.context.services.persisted.forgetViewedPages();
		this.setState({ failed: false });
	};

	render() {
		if (!this.state.failed) return this.props.children;
		return (
			<Translation>
				{(t) => (
					<EmptyState
						icon={CircleAlert}
						tone="alert"
						title={t("reasons.unknown")}
						action={{ label: t("retry"), onPress: this.restart }}
					/>
				)}
			</Translation>
		);
	}
}
