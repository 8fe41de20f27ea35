from dev.processes import reserve_port


def test_reserved_ports_are_distinct():
    ports = [reserve_port() for _ in range(500)]

    assert len(set(ports)) == len(ports)
