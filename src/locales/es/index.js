import account from "./account.json";
import booking from "./booking.json";
import common from "./common.json";
import editorial from "./editorial.json";
import guide from "./guide.json";
import manage from "./manage.json";
import menu from "./menu.json";
import menuEditor from "./menuEditor.json";
import sheets from "./sheets.json";

export default { common, guide, menu, booking, account, manage, menuEditor, editorial, sheets };
