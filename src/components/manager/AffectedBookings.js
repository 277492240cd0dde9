import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useAffectedBookings from "../../hooks/useAffectedBookings";
import layout from "../../utils/styles/layout";
import { sumOf } from "../../utils/sums";
import AppButton from "../global/AppButton";
import Notice from "../global/Notice";
import AffectedCheck from "./AffectedCheck";
import AffectedRows from "./AffectedRows";
import TurnDownModal from "./TurnDownModal";

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

/** Lists what `useAffectedBookings` finds, and reads only the rows that it shows. */
const AffectedBookings = ({ withCheck = true, ...plan }) => {
	const { t } = useTranslation("manage");
	const [rows, setRows] = useState(FIRST_ROWS);
	const [openId, setOpenId] = useState(null);
	const [turningDown, setTurningDown] = useState(null);
	const affected = useAffectedBookings(plan);
	const { spans, count } = affected;

	const rowsOf = (span, index) => {
		const left = rows - sumOf(spans.slice(0, index), "parties");
		return (
			left > 0 && (
				<AffectedRows
					key={span.from}
					restaurant={plan.restaurant}
					span={span}
					rows={left}
					openId={openId}
					onOpen={setOpenId}
					onTurnDown={setTurningDown}
				/>
			)
		);
	};

	return (
		<>
			{withCheck && <AffectedCheck affected={affected} />}
			{count > 0 && (
				<View style={layout.stack}>
					<Notice
						tone="warning"
						icon={TriangleAlert}
						title={t("affected.title", { count })}
						message={t("affected.kept")}
					/>
					{spans.map(rowsOf)}
					{count > rows && (
						<AppButton
							variant="text"
							compact
							label={t("affected.more")}
							onPress={() => setRows(rows + MORE_ROWS)}
						/>
					)}
				</View>
			)}
			{turningDown && <TurnDownModal {...turningDown} onClose={() => setTurningDown(null)} />}
		</>
	);
};

export default AffectedBookings;
