import { keepPreviousData, useQuery } from "@tanstack/react-query";
import UserMinus from "lucide-react-native/icons/user-minus";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { useConfirm, useOnline, useServices } from "../../context/AppContext";
import useAction from "../../hooks/useAction";
import { viewOf } from "../../hooks/useLive";
import { tones } from "../../utils/styles/theme";
import IconButton from "../global/IconButton";
import ListRow from "../global/ListRow";
import Loadable from "../global/Loadable";
import Notice from "../global/Notice";
import RowGroup from "../global/RowGroup";
import Skeleton from "../global/Skeleton";

const ManagerList = ({ restaurant: { id: restaurantId, managerIds } }) => {
	const { t } = useTranslation("editorial");
	const { editorial } = useServices();
	const online = useOnline();
	const confirm = useConfirm();
	const { data, error, refetch } = useQuery({
		queryKey: ["managers", restaurantId, managerIds],
		queryFn: async () => (await editorial.listManagers({ restaurantId })).managers,
		placeholderData: keepPreviousData,
		enabled: online && managerIds.length > 0,
	});

	const nameOf = ({ email, displayName }) => email || displayName || t("managers.unknown");
	const remove = useAction(async (manager) => {
		const agreed = await confirm({
			title: t("managers.removeTitle"),
			message: t(managerIds.length > 1 ? "managers.removeMessage" : "managers.removeLast", {
				name: nameOf(manager),
			}),
			action: t("managers.remove"),
			destructive: true,
		});
		if (agreed) await editorial.removeManager({ restaurantId, userId: manager.id });
	});

	if (managerIds.length === 0)
		return <Notice tone="warning" title={t("managers.none")} message={t("managers.noneHint")} />;
	return (
		<Loadable
			source={viewOf({ data, error, copyRead: true }, online, refetch)}
			skeleton={<Skeleton count={managerIds.length} />}
		>
			{(managers) => (
				<RowGroup>
					{managers
						.filter(({ id }) => managerIds.includes(id))
						.map((manager) => (
							<ListRow
								key={manager.id}
								icon={UserRound}
								title={manager.displayName || nameOf(manager)}
								subtitle={manager.displayName && manager.email}
								trailing={
									<IconButton
										icon={UserMinus}
										label={t("managers.removeNamed", { name: nameOf(manager) })}
										{...tones.alert}
										disabled={!online || remove.isPending}
										onPress={() => remove.mutate(manager)}
									/>
								}
							/>
						))}
				</RowGroup>
			)}
		</Loadable>
	);
};

export default ManagerList;
