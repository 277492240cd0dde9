rules_version = "2";

// Whatever is not allowed here is denied. Functions bypass these rules.
service cloud.firestore {
	match /databases/{database}/documents {
		function stored(collection, id) {
			return get(/databases/$(database)/documents/$(collection)/$(id)).data;
		}

		// An ID token outlives a deleted account, an ended sign-in or a removed role by up to an
		// hour, so the live profile has the last word.
		function admitsSignIn(profile) {
			return profile.get("deleting", false) == false
				&& request.auth.token.get("auth_time", 0) >= profile.get("signInsValidFrom", 0);
		}

		function signedInAs(userId) {
			return request.auth != null && request.auth.uid == userId;
		}

		function isOwner(userId) {
			return signedInAs(userId) && admitsSignIn(stored("users", request.auth.uid));
		}

		function holdsRole(role) {
			return request.auth != null
				&& role in request.auth.token.get("roles", [])
				&& role in stored("users", request.auth.uid).roles
				&& admitsSignIn(stored("users", request.auth.uid));
		}

		function isManagerOf(restaurant) {
			return holdsRole("manager") && request.auth.uid in restaurant.managerIds;
		}

		function isStaffOf(restaurantId) {
			return holdsRole("editor") || isManagerOf(stored("restaurants", restaurantId));
		}

		function changes() {
			return request.resource.data.diff(resource.data).affectedKeys();
		}

		function keeps(field) {
			return !(field in changes());
		}

		function isText(value, longest) {
			return value is string && value.trim().size() > 0 && value.size() <= longest;
		}

		function isPhoneOrNone(value) {
			return value == null || (value is string && value.matches("[+][1-9][0-9]{6,14}"));
		}

		function isSetOf(value, codes) {
			return value is list && value.hasOnly(codes) && value.size() == value.toSet().size();
		}

		function isProfileEdit(user) {
			return changes().hasOnly(["displayName", "phone", "language", "allergens", "notifications"])
				&& (keeps("displayName") || isText(user.displayName, 60))
				&& (keeps("phone") || isPhoneOrNone(user.get("phone", null)))
				&& (keeps("language") || user.language in ["en", "es", "fr", "it", "de", "ru", "ko"])
				&& (keeps("notifications") || user.notifications is bool)
				&& (keeps("allergens") || isSetOf(user.allergens, [
					"gluten", "crustaceans", "eggs", "fish", "peanuts", "soy", "milk", "nuts", "celery",
					"mustard", "sesame", "sulphites", "lupin", "molluscs"
				]));
		}

		function isDetailsEdit(restaurant) {
			return changes().hasOnly(["name", "phone", "address", "priceLevel", "cuisines", "updatedAt"])
				&& (keeps("name") || isText(restaurant.name, 60))
				&& (keeps("phone") || isPhoneOrNone(restaurant.get("phone", null)))
				&& (keeps("address") || isText(restaurant.address, 200))
				&& (keeps("priceLevel") || restaurant.priceLevel in [1, 2, 3, 4])
				&& (keeps("updatedAt") || restaurant.updatedAt is timestamp)
				&& (keeps("cuisines") || (restaurant.cuisines.size() > 0 && isSetOf(restaurant.cuisines, [
					"catalan", "tapas", "seafood", "paella", "mediterranean", "spanish", "japanese",
					"italian", "korean", "indian", "mexican", "french", "middle_eastern", "basque",
					"vegetarian", "grill", "burgers", "cafe", "chinese", "thai", "peruvian"
				])));
		}

		function isSlot(slot, slotId) {
			return slot.keys().hasOnly(["id", "restaurantId", "weekday", "time", "covers"])
				&& slot.get("id", slotId) == slotId
				&& slot.weekday is int && slot.weekday >= 0 && slot.weekday <= 6
				&& slot.time is string && slot.time.matches("([01][0-9]|2[0-3]):[0-5][0-9]")
				&& slot.covers is int && slot.covers >= 1 && slot.covers <= 5000;
		}

		function isFavourite(favourite, favouriteId) {
			return favourite.keys().hasOnly(["userId", "restaurantId", "createdAt"])
				&& favouriteId == favourite.userId + "_" + favourite.restaurantId
				&& favourite.createdAt is timestamp;
		}

		match /users/{userId} {
			// The owner may see that there is no profile yet, or that a deletion is unfinished.
			allow get: if signedInAs(userId) && (resource == null
				|| request.auth.token.get("auth_time", 0) >= resource.data.get("signInsValidFrom", 0));
			allow update: if signedInAs(userId) && admitsSignIn(resource.data)
				&& isProfileEdit(request.resource.data);
		}

		match /favourites/{favouriteId} {
			// Whether a favourite is absent is as private as whether it is there.
			allow get, delete: if resource == null && isOwner(favouriteId.split("_")[0]);
			allow read, delete: if isOwner(resource.data.userId);
			allow create: if isOwner(request.resource.data.userId)
				&& isFavourite(request.resource.data, favouriteId);
			allow update: if isOwner(resource.data.userId) && keeps("userId")
				&& isFavourite(request.resource.data, favouriteId);
		}

		match /restaurants/{restaurantId} {
			allow read: if resource.data.status == "published"
				|| holdsRole("editor") || isManagerOf(resource.data);
			allow update: if isManagerOf(resource.data) && isDetailsEdit(request.resource.data);
		}

		match /slots/{slotId} {
			allow read: if stored("restaurants", resource.data.restaurantId).status == "published"
				|| isStaffOf(resource.data.restaurantId);
			allow create: if isManagerOf(stored("restaurants", request.resource.data.restaurantId))
				&& isSlot(request.resource.data, slotId);
			allow update: if isManagerOf(stored("restaurants", resource.data.restaurantId))
				&& keeps("restaurantId") && isSlot(request.resource.data, slotId);
			allow delete: if isManagerOf(stored("restaurants", resource.data.restaurantId));
			// A batch must not fail because a colleague, or its own first try, has deleted a slot.
			allow delete: if resource == null && holdsRole("manager");
		}

		match /sections/{sectionId} {
			allow read: if isStaffOf(resource.data.restaurantId);
		}

		match /dishes/{dishId} {
			allow read: if holdsRole("editor") || isStaffOf(resource.data.restaurantId)
				|| isStaffOf(stored("sections", resource.data.sectionId).restaurantId);
		}

		match /bookings/{bookingId} {
			allow read: if isOwner(resource.data.userId)
				|| isManagerOf(stored("restaurants", resource.data.restaurantId));
		}

		match /ledgers/{ledgerId} {
			allow read: if isManagerOf(stored("restaurants", resource.data.restaurantId));
		}

		match /menuOutlines/{restaurantId} {
			allow read: if holdsRole("editor");
		}

		match /glossary/{ingredient} {
			allow read: if holdsRole("editor");
		}

		// Derived from published restaurants only, and impersonal.
		match /publishedMenus/{menuId} {
			allow read: if true;
		}

		match /guideIndex/{shardId} {
			allow read: if true;
		}

		match /dishCards/{dishId} {
			allow read: if true;
		}
	}
}
