DROP TRIGGER insert_revision_epoch ON businesses;
DROP FUNCTION insert_revision_epoch;

DROP TABLE
    revision_epochs, applied_changes, chat_messages, message_templates, partner_points, reminders,
    appointments, interactions, consumptions, payments, sale_lines, sales, stock_adjustments,
    stock_lots, products, contacts;
