import Mail from "lucide-react-native/icons/mail";
import { useTranslation } from "react-i18next";
import { privacyPolicy } from "../../../functions/domain/privacy/index.js";
import AppText from "../../components/global/AppText";
import Card from "../../components/global/Card";
import ListRow from "../../components/global/ListRow";
import RowGroup from "../../components/global/RowGroup";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import Section from "../../components/global/Section";
import { useServices } from "../../context/AppContext";
import useAction from "../../hooks/useAction";
import { colors } from "../../utils/styles/theme";

const PrivacyScreen = () => {
	const { i18n } = useTranslation();
	const { device, operator } = useServices();
	const write = useAction(() => device.write(operator.email));
	const policy = privacyPolicy(i18n.language);
	return (
		<Screen header={<ScreenHeader title={policy.title} />}>
			<AppText variant="heading">{policy.intro}</AppText>
			{Object.entries(policy.sections).map(([id, { title, text }]) => (
				<Card key={id}>
					<AppText role="heading" variant="heading" color={colors.primary}>
						{title}
					</AppText>
					<AppText>{text}</AppText>
				</Card>
			))}
			<Section title={policy.operator}>
				<RowGroup>
					<ListRow
						icon={Mail}
						title={operator.name}
						subtitle={operator.email}
						onPress={() => write.mutate()}
					/>
				</RowGroup>
			</Section>
		</Screen>
	);
};

export default PrivacyScreen;
