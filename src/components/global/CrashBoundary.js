import { Component } from "react";

/** Shows `fallback(retry)` in place of children that fail to render. */
export default class CrashBoundary extends Component {
	state = { failed: false };

	static getDerivedStateFromError() {
		return { failed: true };
	}

	retry = () => this.setState({ failed: false });

	render() {
		return this.state.failed ? this.props.fallback(this.retry) : this.props.children;
	}
}
