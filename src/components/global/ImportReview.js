import FileX from "lucide-react-native/icons/file-x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOnline } from "../../context/AppContext";
import useErrorText from "../../hooks/useErrorText";
import layout from "../../utils/styles/layout";
import CardList from "./CardList";
import AppButton from "./AppButton";
import EmptyState from "./EmptyState";
import Loadable from "./Loadable";
import Notice from "./Notice";
import Screen from "./Screen";
import ScreenHeader from "./ScreenHeader";

const WORTH_RETRYING = ["unreachable", "busy", "unknown"];

/**
 * The file that a `useFileImport` has under review. Once there is a preview, `children` sum it up
 * above its `sections`, a SectionList's, and `action`, `{label, onPress}`, applies it if it can be.
 */
const ImportReview = ({ upload, sections, action, children }) => {
	const { t } = useTranslation("sheets");
	const errorText = useErrorText();
	const online = useOnline();
	const { file, preview, failure, isApplying } = upload;
	const isRefused = preview.error && !WORTH_RETRYING.includes(preview.error.reason);

	const footer = (
		<>
			{failure && <Notice tone="alert" message={errorText(failure)} />}
			{action && <AppButton busy={isApplying} disabled={!online} {...action} />}
			<AppButton
				variant={action ? "text" : "tonal"}
				compact={Boolean(action)}
				label={t("chooseAnother")}
				busy={upload.isPicking}
				disabled={!online || isApplying}
				onPress={upload.pick}
			/>
		</>
	);

	return (
		<Screen
			scroll={!preview.data}
			header={<ScreenHeader title={t("review")} subtitle={file.fileName} />}
			footer={footer}
		>
			{isRefused ? (
				<EmptyState
					icon={FileX}
					tone="alert"
					title={t("refused")}
					message={errorText(preview.error)}
				/>
			) : (
				<Loadable source={preview}>
					{() => (
						<CardList
							sections={sections.filter(({ data }) => data.length > 0)}
							keyExtractor={(_item, index) => String(index)}
							ListHeaderComponent={<View style={layout.stack}>{children}</View>}
						/>
					)}
				</Loadable>
			)}
		</Screen>
	);
};

export default ImportReview;
