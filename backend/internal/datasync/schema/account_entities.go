package schema

import "holadia/backend/internal/validation"

// Business holds the settings of a business. Its table has no business_id or deleted_at column.
var Business = &Entity{
	Name:  "business",
	Table: "businesses",
	Fields: Fields{
		idField,
		{Name: "name", Column: "name", Type: nameType},
		{Name: "currency", Column: "currency", Type: newStringType("text", "an ISO 4217 code", validation.IsCurrency)},
		{Name: "pointsGoal", Column: "points_goal", Type: newIntegerType(0, validation.MaxPointsGoal)},
		{Name: "notifyTime", Column: "notify_time", Type: timeOfDayType},
		{Name: "restockLeadDays", Column: "restock_lead_days", Type: newIntegerType(0, 365)},
		{Name: "timeZone", Column: "time_zone", Type: newStringType("text", "an IANA name or a GMT offset", validation.IsTimeZone)},
		{Name: "countryCode", Column: "country_code", Type: newStringType("text", "an ISO 3166-1 alpha-2 code", validation.IsCountryCode), IsOptional: true},
		{Name: "assistantName", Column: "assistant_name", Type: nameType},
	},
	ForbiddenOps: []Op{OpCreate, OpDelete},
}

var member = &Entity{
	Name:  "member",
	Table: "members",
	Fields: Fields{
		idField,
		{Name: "userId", Column: "user_id", Type: idType, IsOptional: true},
		{Name: "email", Column: "email", Type: longTextType},
		{Name: "role", Column: "role", Type: newEnumType("owner", "coowner")},
		{Name: "status", Column: "status", Type: newEnumType("invited", "active")},
	},
	ForbiddenOps: []Op{OpCreate, OpUpdate, OpDelete},
}

var chatMessage = &Entity{
	Name:  "chatMessage",
	Table: "chat_messages",
	Fields: Fields{
		idField,
		{Name: "userId", Column: "user_id", Type: idType, IsReadOnly: true},
		{Name: "role", Column: "role", Type: newEnumType("user", "assistant")},
		{Name: "text", Column: "text", Type: nonEmptyTextType},
		{Name: "at", Column: "at", Type: dateTimeType},
		{Name: "proposedAction", Column: "proposed_action", Type: jsonObjectType, IsOptional: true},
		{Name: "actionStatus", Column: "action_status", Type: newEnumType("proposed", "confirmed", "discarded"), IsOptional: true},
		{Name: "query", Column: "query", Type: jsonObjectType, IsOptional: true},
	},
	CreatorField: "userId",
	IsPrivate:    true,
}
