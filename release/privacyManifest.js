const COLLECTED = [
	"Name",
	"EmailAddress",
	"PhoneNumber",
	"Health",
	"UserID",
	"DeviceID",
	"PhotosorVideos",
	"OtherUserContent",
];

// The libraries' own reasons, since Apple does not read every static library's manifest.
const API_REASONS = {
	DiskSpace: ["85F4.1", "E174.1"],
	FileTimestamp: ["3B52.1", "C617.1"],
	SystemBootTime: ["35F9.1"],
	UserDefaults: ["CA92.1"],
};

/** The contents of iOS's PrivacyInfo.xcprivacy. */
export const PRIVACY_MANIFEST = {
	NSPrivacyTracking: false,
	NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
		NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
		NSPrivacyCollectedDataTypeLinked: true,
		NSPrivacyCollectedDataTypeTracking: false,
		NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
	})),
	NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
		NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
		NSPrivacyAccessedAPITypeReasons: reasons,
	})),
};
