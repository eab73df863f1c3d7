from dev.operations.examples import accounts, bookings, care, community, dogs, media, rewards, venue

MODULES = (accounts, bookings, care, community, dogs, media, rewards, venue)

EXAMPLES = {name: example for module in MODULES for name, example in module.EXAMPLES.items()}
PATH_PARAMETERS = {
    name: get_value for module in MODULES for name, get_value in module.PATH_PARAMETERS.items()
}
