"""Makes what pretix's API cannot: `seed.py organizer`, or `seed.py orders <event> <count>`."""
import sys
from datetime import timedelta

import django

django.setup()

from django.utils.timezone import now
from django_scopes import scopes_disabled
from pretix.base.models import Event, Order, OrderPosition, Organizer, User
from pretix.base.settings import GlobalSettingsObject

# Each team's token is its name.
TEAMS = {"door": ["read", "checkin"], "reader": ["read"], "scanner": ["checkin"]}


def organizer():
    GlobalSettingsObject().settings.update_check_perform = False
    hall = Organizer.objects.create(name="Town Hall", slug="hall")
    hall.settings.reusable_media_active = True
    hall.settings.reusable_media_type_barcode = True
    admins = hall.teams.create(
        name="admin", all_events=True, all_event_permissions=True, all_organizer_permissions=True
    )
    admins.tokens.create(name="admin", token="admin-token")
    admins.members.add(User.objects.create_user("admin@example.com", "admin-password"))
    for name, actions in TEAMS.items():
        rights = {f"event.orders:{action}": True for action in actions}
        team = hall.teams.create(name=name, all_events=True, limit_event_permissions=rights)
        team.tokens.create(name=name, token=f"{name}-token")


def orders(slug, count):
    """Paid orders of four tickets each, sold yesterday."""
    event = Event.objects.get(slug=slug)
    common = {"organizer": event.organizer}
    channel = event.organizer.sales_channels.get(identifier="web")
    made = Order.objects.bulk_create(
        Order(
            code=f"{event.pk}X{n}", event=event, status="p", total=0, datetime=now(),
            expires=now(), sales_channel=channel, **common,
        )
        for n in range(int(count) // 4)
    )
    item = event.items.first()
    OrderPosition.all.bulk_create(
        OrderPosition(
            order=order, positionid=n + 1, item=item, price=0, tax_rate=0, tax_value=0,
            secret=f"{slug}-{index * 4 + n:06}", pseudonymization_id=f"{order.code}X{n}",
            attendee_name_parts={"_legacy": f"Guest {index * 4 + n}"}, **common,
        )
        for index, order in enumerate(made)
        for n in range(4)
    )
    event.orders.update(last_modified=now() - timedelta(days=1))


with scopes_disabled():
    {"organizer": organizer, "orders": orders}[sys.argv[1]](*sys.argv[2:])
