DROP TABLE members, businesses, rate_limits, sign_in_codes, sessions, users;
